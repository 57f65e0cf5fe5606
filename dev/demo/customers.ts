import type { Customer } from '../storefront/contract';

export const CUSTOMERS = {
  meera: {
    name: 'Meera Nair',
    phone: '+91 90000 00142',
    deliveryAddress: '14 Lake View Road, Indiranagar, Bengaluru',
  },
  imran: {
    name: 'Imran Sheikh',
    phone: '+91 90000 00117',
    deliveryAddress: '8 Mosque Road, Frazer Town, Bengaluru',
  },
  kavya: {
    name: 'Kavya Rao',
    phone: '+91 90000 00163',
    deliveryAddress: '302 Maple Court, Jayanagar, Bengaluru',
  },
  joseph: {
    name: 'Joseph Mathew',
    phone: '+91 90000 00128',
    deliveryAddress: '51 Church Lane, Cooke Town, Bengaluru',
  },
  harpreet: {
    name: 'Harpreet Kaur',
    phone: '+91 90000 00155',
    deliveryAddress: '7 Palm Grove, Ulsoor, Bengaluru',
  },
  anil: {
    name: 'Anil Desai',
    phone: '+91 90000 00109',
    deliveryAddress: '19 Temple Street, Malleshwaram, Bengaluru',
  },
  farah: {
    name: 'Farah Khan',
    phone: '+91 90000 00171',
    deliveryAddress: '66 Park Avenue, Richmond Town, Bengaluru',
  },
  lotus: {
    name: 'Lotus Caterers',
    phone: '+91 90000 00180',
    deliveryAddress: '4 Mill Road, Rajajinagar, Bengaluru',
  },
  rohan: {
    name: 'Rohan Gupta',
    phone: '+91 90000 00134',
    deliveryAddress: '1104 Cedar Towers, Whitefield, Bengaluru',
  },
  sana: {
    name: 'Sana Mirza',
    phone: '+91 90000 00126',
    deliveryAddress: '23 Rose Garden, Benson Town, Bengaluru',
  },
  vikram: {
    name: 'Vikram Shah',
    phone: '+91 90000 00191',
    deliveryAddress: '88 Ring Road, HSR Layout, Bengaluru',
  },
  divya: {
    name: 'Divya Menon',
    phone: '+91 90000 00148',
    deliveryAddress: '12 Fifth Cross, Koramangala, Bengaluru',
  },
  arjun: {
    name: 'Arjun Reddy',
    phone: '+91 90000 00112',
    deliveryAddress: '40 Hill Crest, Hebbal, Bengaluru',
  },
  nisha: {
    name: 'Nisha Patel',
    phone: '+91 90000 00176',
    deliveryAddress: '9 Silver Oak Street, JP Nagar, Bengaluru',
  },
  tenzin: {
    name: 'Tenzin Dolma',
    phone: '+91 90000 00139',
    deliveryAddress: '27 Station Road, Yelahanka, Bengaluru',
  },
  lakshmi: {
    name: 'Lakshmi Iyer',
    phone: '+91 90000 00184',
    deliveryAddress: '3 Bazaar Street, Basavanagudi, Bengaluru',
  },
} satisfies Record<string, Customer>;
