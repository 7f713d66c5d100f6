import { phrase } from '@/i18n/phrase';

export const amountText = {
  tooFine: phrase(
    'An amount has at most two decimals. Write it as 1,250.50.',
    'Tutarda en çok iki ondalık basamak olur. 1.250,50 gibi yazın.',
  ),
};
