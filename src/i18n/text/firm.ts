import { phrase } from '@/i18n/phrase';

export const firmText = {
  title: phrase('Firm and logo', 'Firma ve logo'),
  hint: phrase('The letterhead of reports and offers', 'Rapor ve tekliflerin anteti'),
  yourFirm: phrase('Your firm', 'Firmanız'),
  chooseLogo: phrase('Choose a logo', 'Logo seç'),
  changeLogo: phrase('Change the logo', 'Logoyu değiştir'),
  removeLogo: phrase('Remove the logo', 'Logoyu kaldır'),
  logoRemoved: phrase('Logo removed', 'Logo kaldırıldı'),
  logo: phrase('Logo', 'Logo'),
  logoFailed: phrase(
    'This picture could not be read. Choose a PNG or JPEG file.',
    'Bu resim okunamadı. PNG ya da JPEG dosyası seçin.',
  ),
  name: phrase('Firm’s name', 'Firma adı'),
  engineer: phrase('Prepared by', 'Hazırlayan'),
  engineerHint: phrase('Name, title and chamber number', 'Ad, unvan ve oda sicil no'),
  address: phrase('Address', 'Adres'),
  phone: phrase('Phone', 'Telefon'),
  offerTerms: phrase('Terms of your offers', 'Teklif koşulları'),
  offerTermsHint: phrase(
    'One on each line: validity, payment, delivery',
    'Her satıra bir koşul: geçerlilik, ödeme, teslim',
  ),
  email: phrase('E-mail', 'E-posta'),
};
