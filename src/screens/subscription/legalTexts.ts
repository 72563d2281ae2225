import { MAP_CREDIT } from '../../domain/map/credit';
import { TRIAL_DAY_COUNT } from '../../domain/subscription/trial';

interface LegalText {
  title: string;
  summary: string;
  sections: { heading: string; body: string }[];
}

export const legalTexts: Record<'Terms' | 'Privacy', LegalText> = {
  Terms: {
    title: 'Terms of use',
    summary: 'Your surveys and quotes are yours, with or without a subscription.',
    sections: [
      {
        heading: 'Free trial',
        body: `Everything is free for ${TRIAL_DAY_COUNT} days from the first time you open Lineset. The trial takes no payment details and does not turn into a subscription by itself.`,
      },
      {
        heading: 'Subscription',
        body: 'The monthly and annual plans are sold by the App Store or Google Play, under that store’s terms and at the price shown before you buy. Your store account is charged when you confirm, and again at each renewal.',
      },
      {
        heading: 'Cancelling and refunds',
        body: 'Cancel in your store account at least 24 hours before a renewal. You keep full use until the paid period ends. Deleting the app does not cancel a plan. The store handles refunds.',
      },
      {
        heading: 'Without a subscription',
        body: 'You cannot create or edit, but you can still view your visits, share your documents, and make or restore a backup.',
      },
      {
        heading: 'Check the figures',
        body: 'Suggested capacities use watts per cubic metre, which is a rule of thumb and not a heat-gain calculation. Pipe sizes, limits and prices come from your survey and your price list. Check them against the maker’s instructions and the regulations before you quote or install.',
      },
      {
        heading: 'Keep a backup',
        body: 'We hold no copy of your work and cannot recover it if the phone is lost or the app is deleted. Make a backup regularly and keep it somewhere else.',
      },
      { heading: 'Map data', body: `${MAP_CREDIT} Both are simplified for the area map.` },
    ],
  },
  Privacy: {
    title: 'Privacy',
    summary: 'Lineset has no account and no server. We never receive your data.',
    sections: [
      {
        heading: 'What is stored',
        body: 'Customer details, surveys, photos, signatures, prices and documents are stored on this phone. Lineset has no analytics, advertising or tracking.',
      },
      {
        heading: 'What leaves the phone',
        body: 'Lineset sends nothing by itself. A document or backup leaves only when you e-mail or share it, through the app you choose. A backup is not encrypted and holds your customers’ details and your costs, so keep it somewhere private.',
      },
      {
        heading: 'The phone’s own backup',
        body: 'On an iPhone, an iCloud or computer backup may include Lineset’s data. On Android, Lineset is left out of Google’s cloud backup.',
      },
      {
        heading: 'Camera and photos',
        body: 'The camera is used only when you take a photo, and Lineset sees only the library photos that you pick. It stores them without their location tags.',
      },
      {
        heading: 'Location',
        body: 'Your location is read once when you pin a site, and is printed on that visit’s report. The map is drawn on the phone. The report’s street map link passes the coordinates to the map’s website only if someone opens it.',
      },
      {
        heading: 'Purchases',
        body: 'The App Store or Google Play handles payment. Lineset asks the store for its prices and whether you have a subscription, and never sees your payment details.',
      },
      {
        heading: 'Deleting data',
        body: 'Deleting a visit removes its photos and documents from the phone. Deleting the app removes everything. Neither removes the backups or documents you have shared.',
      },
    ],
  },
};
