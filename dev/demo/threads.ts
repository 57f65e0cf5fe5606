import type { Message } from '@/api/generated';

import { CUSTOMERS } from './customers';

export interface PlannedThread {
  customerName: string;
  /** Links the thread to the customer's newest order. */
  hasOrder?: boolean;
  isResolved?: boolean;
  /** Oldest first. The customer's messages after the vendor's last one stay unread. */
  messages: (Pick<Message, 'from' | 'text'> & { ageMinutes: number })[];
}

export const THREADS: PlannedThread[] = [
  {
    customerName: CUSTOMERS.meera.name,
    hasOrder: true,
    messages: [
      { ageMinutes: 10, from: 'customer', text: 'Hello! Are the almonds roasted without oil?' },
      { ageMinutes: 8, from: 'vendor', text: 'Yes, dry-roasted this week, with a little salt.' },
      { ageMinutes: 1, from: 'customer', text: 'Lovely. Could my order reach me before 6 pm?' },
    ],
  },
  {
    customerName: CUSTOMERS.lotus.name,
    messages: [
      { ageMinutes: 25, from: 'customer', text: 'What is your rate for 20 kg of cashews?' },
    ],
  },
  {
    customerName: CUSTOMERS.rohan.name,
    hasOrder: true,
    messages: [
      { ageMinutes: 200, from: 'customer', text: 'Do the Medjool dates have stones?' },
      { ageMinutes: 185, from: 'vendor', text: 'No, the dates are pitted.' },
    ],
  },
  {
    customerName: CUSTOMERS.sana.name,
    messages: [
      { ageMinutes: 3100, from: 'customer', text: 'I need ten packs of figs for a wedding.' },
      { ageMinutes: 3060, from: 'vendor', text: 'Congratulations! Let me ask our supplier.' },
      { ageMinutes: 1620, from: 'customer', text: 'Any news?' },
      { ageMinutes: 1600, from: 'vendor', text: 'Fresh figs arrive on Monday.' },
    ],
  },
  {
    customerName: CUSTOMERS.vikram.name,
    isResolved: true,
    messages: [
      { ageMinutes: 5800, from: 'customer', text: 'How long do the walnuts keep?' },
      { ageMinutes: 5770, from: 'vendor', text: 'Six months in an airtight jar in the fridge.' },
    ],
  },
];
