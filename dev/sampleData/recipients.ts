import type {Recipient} from '../../models/handover';

export const MUNICIPAL_CREW: Recipient = {
  recipientName: 'Municipal crew',
  recipientRole: 'Waste services',
};

export const HARBOUR_OFFICE: Recipient = {
  recipientName: 'Harbour office',
  recipientRole: 'Port authority',
};
