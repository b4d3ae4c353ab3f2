export { useSchemaForm, type SchemaForm } from '@components/inputs/useSchemaForm';
