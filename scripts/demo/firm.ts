import { addDays } from '@ecm/core/schedule';

export const SUPPLIERS = [
  { name: 'Sample Mills', goods: 'Wheat and rye flour' },
  { name: 'Example Dairy', goods: 'Butter and cream' },
  { name: 'Placeholder Packaging', goods: 'Paper bags and cake boxes' },
  { name: 'Demo Energy', goods: 'Electricity for the ovens' },
  { name: 'Fictional Fruit', goods: 'Apples and berries' },
];

export const CUSTOMERS = [
  'Hotel Example',
  'Sample Street Café',
  'Demo Primary School',
  'Placeholder Canteen',
];

export const emailOf = (firm: string): string =>
  `office@${firm.toLowerCase().replace(/[^a-z]+/g, '')}.example`;

export interface Invoice {
  number: string;
  party: string;
  goods: string;
  amount: string;
  date: string;
  due: string;
  status: string;
}

const INVOICE_COUNT = 24;

/** The firm's incoming invoices, newest first. The newest are still open. */
export const invoicesUntil = (today: string): Invoice[] =>
  Array.from({ length: INVOICE_COUNT }, (_, age) => {
    const { name, goods } = SUPPLIERS[age % SUPPLIERS.length]!;
    const date = addDays(today, -1 - 3 * age);
    return {
      number: `INV-${1040 - age}`,
      party: name,
      goods,
      amount: (84.5 + ((age * 37_735 + 41_280) % 120_000) / 100).toFixed(2),
      date,
      due: addDays(date, 14),
      status: age < 5 ? 'Open' : age === 6 ? 'Disputed' : 'Paid',
    };
  });
