import { LANGUAGES, type Language } from '../common';
import type { FieldDraft, FieldType } from './fields';

/** One text in English, German, French and Spanish. */
type Words = readonly [en: string, de: string, fr: string, es: string];

interface TemplateField {
  type: FieldType;
  label: Words;
  options?: Words[];
  required?: true;
  showInList?: true;
}

interface Template {
  name: Words;
  category: Words;
  administratorsOnly?: true;
  /** By key. The keys are the same in every language, for programs that use the API. */
  fields: Record<string, TemplateField>;
}

const field = (type: FieldType, ...label: Words): TemplateField => ({ type, label });
const column = (type: FieldType, ...label: Words): TemplateField => ({
  ...field(type, ...label),
  showInList: true,
});
const heading = (...label: Words): TemplateField => ({
  ...column('text', ...label),
  required: true,
});

const CONTACTS: Words = ['Contacts', 'Kontakte', 'Contacts', 'Contactos'];
const name = heading('Name', 'Name', 'Nom', 'Nombre');
const email = column('email', 'E-mail', 'E-Mail', 'E-mail', 'Correo electrónico');
const phone = column('text', 'Phone', 'Telefon', 'Téléphone', 'Teléfono');
const address = field('text', 'Address', 'Anschrift', 'Adresse', 'Dirección');
const notes = field('text', 'Notes', 'Notizen', 'Notes', 'Notas');
const contact = field(
  'text',
  'Contact person',
  'Kontaktperson',
  'Interlocuteur',
  'Persona de contacto',
);
const vatId = field('text', 'VAT number', 'USt-IdNr.', 'Numéro de TVA', 'NIF/IVA');
const document = field('fileLink', 'Document', 'Dokument', 'Document', 'Documento');
const start = column('date', 'Start', 'Beginn', 'Début', 'Inicio');
const end = column('date', 'End', 'Ende', 'Fin', 'Fin');
const status = (...options: Words[]): TemplateField => ({
  ...column('select', 'Status', 'Status', 'Statut', 'Estado'),
  options,
});

const TEMPLATES = {
  invoices: {
    name: ['Invoices', 'Rechnungen', 'Factures', 'Facturas'],
    category: ['Accounting', 'Buchhaltung', 'Comptabilité', 'Contabilidad'],
    fields: {
      number: heading(
        'Invoice number',
        'Rechnungsnummer',
        'Numéro de facture',
        'Número de factura',
      ),
      party: column('text', 'Company', 'Firma', 'Entreprise', 'Empresa'),
      amount: column('money', 'Amount', 'Betrag', 'Montant', 'Importe'),
      date: column('date', 'Date', 'Datum', 'Date', 'Fecha'),
      due: field('date', 'Due date', 'Fällig am', 'Échéance', 'Vencimiento'),
      status: status(
        ['Open', 'Offen', 'À payer', 'Pendiente'],
        ['Disputed', 'Beanstandet', 'Contestée', 'En disputa'],
        ['Paid', 'Bezahlt', 'Payée', 'Pagada'],
      ),
      document,
      notes,
    },
  },
  customers: {
    name: ['Customers', 'Kunden', 'Clients', 'Clientes'],
    category: CONTACTS,
    fields: {
      name,
      number: column(
        'text',
        'Customer number',
        'Kundennummer',
        'Numéro de client',
        'Número de cliente',
      ),
      contact,
      email,
      phone,
      address,
      vatId,
      notes,
    },
  },
  suppliers: {
    name: ['Suppliers', 'Lieferanten', 'Fournisseurs', 'Proveedores'],
    category: CONTACTS,
    fields: {
      name,
      contact,
      email,
      phone,
      address,
      vatId,
      iban: field('text', 'IBAN', 'IBAN', 'IBAN', 'IBAN'),
      notes,
    },
  },
  contracts: {
    name: ['Contracts', 'Verträge', 'Contrats', 'Contratos'],
    category: ['Legal', 'Recht', 'Juridique', 'Legal'],
    fields: {
      title: heading('Title', 'Titel', 'Titre', 'Título'),
      party: column('text', 'Other party', 'Vertragspartner', 'Cocontractant', 'Contraparte'),
      start,
      end,
      notice: field('date', 'Give notice by', 'Kündbar bis', 'Résilier avant le', 'Preaviso hasta'),
      renews: field(
        'boolean',
        'Renews itself',
        'Verlängert sich',
        'Tacite reconduction',
        'Renovación automática',
      ),
      cost: field('money', 'Yearly cost', 'Jahreskosten', 'Coût annuel', 'Coste anual'),
      status: status(
        ['Active', 'Aktiv', 'En cours', 'Vigente'],
        ['Notice given', 'Gekündigt', 'Résilié', 'Rescindido'],
        ['Ended', 'Beendet', 'Terminé', 'Finalizado'],
      ),
      document,
      notes,
    },
  },
  employees: {
    name: ['Employees', 'Mitarbeitende', 'Salariés', 'Empleados'],
    category: ['Personnel', 'Personal', 'Personnel', 'Personal'],
    administratorsOnly: true,
    fields: {
      name,
      position: column('text', 'Position', 'Position', 'Poste', 'Puesto'),
      email,
      phone,
      address,
      start,
      end: field('date', ...end.label),
      hours: field(
        'number',
        'Hours per week',
        'Wochenstunden',
        'Heures par semaine',
        'Horas semanales',
      ),
      salary: field(
        'money',
        'Monthly salary',
        'Monatsgehalt',
        'Salaire mensuel',
        'Salario mensual',
      ),
      contract: field('fileLink', 'Contract', 'Arbeitsvertrag', 'Contrat', 'Contrato'),
      notes,
    },
  },
  addressBook: {
    name: ['Address book', 'Adressbuch', 'Carnet d’adresses', 'Libreta de direcciones'],
    category: CONTACTS,
    fields: {
      name,
      phone,
      email,
      address,
      birthday: field('date', 'Birthday', 'Geburtstag', 'Anniversaire', 'Cumpleaños'),
      notes,
    },
  },
} satisfies Record<string, Template>;

export type TemplateId = keyof typeof TEMPLATES;
export const TEMPLATE_IDS = Object.keys(TEMPLATES) as TemplateId[];

export interface SetTemplate {
  name: string;
  category: string;
  fields: FieldDraft[];
  administratorsOnly: boolean;
}

/** A starting point for the designer, worded in one language. */
export function setTemplate(id: TemplateId, language: Language): SetTemplate {
  const template: Template = TEMPLATES[id];
  const say = (words: Words): string => words[LANGUAGES.indexOf(language)] ?? words[0];
  return {
    name: say(template.name),
    category: say(template.category),
    administratorsOnly: template.administratorsOnly ?? false,
    fields: Object.entries(template.fields).map(([key, entry]) => ({
      key,
      label: say(entry.label),
      type: entry.type,
      required: entry.required ?? false,
      options: entry.options?.map(say) ?? [],
      showInList: entry.showInList ?? false,
    })),
  };
}
