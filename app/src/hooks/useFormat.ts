export { useFormat } from '@i18n';
