import type { Page } from '@playwright/test';
import type { VisitTabName } from '../../src/navigation/routes';
import { FormScope } from '../pages/FormScope';
import { HomePage } from '../pages/HomePage';
import { QuotePage } from '../pages/QuotePage';
import { SurveyPage } from '../pages/SurveyPage';

type Step = (page: Page) => Promise<unknown>;

export interface Editor {
  name: string;
  /** From Home, with the `visits` demo data, to the editor. */
  steps: Step[];
  /** Text by field label. Invalid text is included, since it is in no record yet. */
  fields: Record<string, string>;
}

const press =
  (name: string | RegExp): Step =>
  (page) =>
    new FormScope(page).press(name);

const openLine =
  (description: string): Step =>
  (page) =>
    new QuotePage(page).getLine(description).click();

const openTab =
  (tab: VisitTabName, customerName = 'Priya Raman'): Step =>
  async (page) =>
    (await new HomePage(page).openVisit(customerName)).openTab(tab);

const openSystem =
  (name: string): Step =>
  (page) =>
    new SurveyPage(page).openSystem(name);

const openLinks = [press('Settings'), press(/^Price list/), press(/^Link materials/)];

export const signatureSteps = [openTab('Quote'), press('Compare'), press(/^Choose .* and sign$/)];

export const editors: Editor[] = [
  {
    name: 'new visit',
    steps: [press('New visit')],
    fields: { 'Customer name': 'Half typ', 'E-mail': 'half@' },
  },
  {
    name: 'visit details',
    steps: [openTab('Rooms'), press('Visit menu'), press(/^Edit visit/)],
    fields: { 'Site address': '15 Alder Gro', 'E-mail': 'priya@' },
  },
  { name: 'room', steps: [openTab('Rooms'), press(/^Lounge/)], fields: { Width: '4.75', Length: '45' } },
  {
    name: 'system',
    steps: [openTab('Systems', 'Marcus Bell'), openSystem('Single-split')],
    fields: { Position: 'Behind the sh', 'Pipe route': '9.5', Trunking: '1.2.' },
  },
  {
    name: 'electrics',
    steps: [openTab('Electrics')],
    fields: { 'Electrical notes': 'Spare way in', 'Cable run': '9x' },
  },
  { name: 'drainage', steps: [openTab('Drainage', 'Marcus Bell')], fields: { 'Drain length': '3..' } },
  {
    name: 'note',
    steps: [openTab('Notes'), press(/^Run the trunking/)],
    fields: { Note: 'Run the trunking in gre' },
  },
  {
    name: 'photo caption',
    steps: [openTab('Photos'), press(/^Lounge photo 1/)],
    fields: { Caption: 'Above the do' },
  },
  { name: 'drawing title', steps: [openTab('Photos'), press(/^Drawing, /)], fields: { Title: 'Ground fl' } },
  {
    name: 'material override',
    steps: [openTab('Materials'), openLine('Power cable')],
    fields: { Quantity: '12x' },
  },
  {
    name: 'extra material',
    steps: [openTab('Materials'), press('Add a material'), press('Enter one by hand')],
    fields: { Description: 'Scaffold tow', 'Unit cost': '80' },
  },
  {
    name: 'quote line',
    steps: [openTab('Quote'), openLine('Power cable')],
    fields: { Quantity: '11', 'Unit price': '2.345' },
  },
  {
    name: 'custom line',
    steps: [openTab('Quote'), press('Add a line')],
    fields: { Description: 'Core dri', 'Unit price': '45' },
  },
  {
    name: 'discount and tax',
    steps: [openTab('Quote'), press(/^Discount, /)],
    fields: { Discount: '5', Deposit: '250' },
  },
  { name: 'signer', steps: signatureSteps, fields: { 'Name of the person signing': 'P. Ram' } },
  {
    name: 'company',
    steps: [press('Settings'), press(/^Company/)],
    fields: { 'Company name': 'Aire Val', 'Tax rate': '200' },
  },
  {
    name: 'quote terms',
    steps: [press('Settings'), press(/^Quote terms/)],
    fields: { 'Payment details': 'Bank tra', 'Valid for': '0' },
  },
  { name: 'labour', steps: [...openLinks, press(/^Wall unit/)], fields: { 'Wall unit': '4.5' } },
  {
    name: 'typed price',
    steps: [...openLinks, press(/^Isolator/), press('Type a price instead')],
    fields: { 'Selling price each': '18.5' },
  },
];

export async function runSteps(page: Page, steps: Step[]): Promise<void> {
  for (const step of steps) await step(page);
}
