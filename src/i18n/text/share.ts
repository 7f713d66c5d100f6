import type { DocumentKind } from '@/core/documentKinds';
import { phrase, type Phrase } from '@/i18n/phrase';

import { sectionText } from './common';

const priceRequest = phrase('Price request', 'Fiyat talebi');

/** `file` follows the project's name in the file's name. */
export const documentText: Record<DocumentKind, { title: Phrase; about: Phrase; file?: Phrase }> = {
  report: {
    title: phrase('Design report', 'Hesap raporu'),
    about: phrase(
      'Summary, loads, equipment with its working, diagram and parts. No prices.',
      'Özet, yükler, hesap adımlarıyla ekipman, şema ve malzeme. Fiyat içermez.',
    ),
  },
  offer: {
    title: phrase('Client’s offer', 'Müşteriye teklif'),
    about: phrase('Selling prices, VAT and total', 'Satış fiyatları, KDV ve toplam'),
    file: phrase('Offer', 'Fiyat teklifi'),
  },
  fitter: {
    title: phrase('Fitter’s sheet', 'Montaj föyü'),
    about: phrase('Loops, pipe sizes and settings', 'Devreler, boru çapları ve ayarlar'),
  },
  request: {
    title: priceRequest,
    about: phrase('The parts, with empty price columns', 'Malzemeler; fiyat sütunları boş'),
  },
  requestText: {
    title: phrase('Price request as a message', 'Mesaj olarak fiyat talebi'),
    about: phrase('Plain text for a messaging app', 'Mesajlaşma uygulaması için düz metin'),
    file: priceRequest,
  },
  workbook: {
    title: phrase('Workbook', 'Hesap tablosu'),
    about: phrase('Loads, loops, pipes and parts', 'Yükler, devreler, borular ve malzeme'),
  },
  dxf: {
    title: phrase('Diagram for CAD', 'CAD için şema'),
    about: phrase('In layers', 'Katmanlı'),
    file: sectionText.diagram,
  },
  svg: {
    title: phrase('Diagram as a picture', 'Resim olarak şema'),
    about: phrase('Sharp at any size', 'Her boyutta net'),
    file: sectionText.diagram,
  },
  inp: {
    title: phrase('Pipe network', 'Boru şebekesi'),
    about: phrase('To check in EPANET', 'EPANET ile kontrol için'),
  },
};

export const shareText = {
  forClient: phrase('For the client', 'Müşteri için'),
  forSite: phrase('For the fitter and the supplier', 'Usta ve tedarikçi için'),
  forOffice: phrase('For the office', 'Ofis için'),
  shareReport: phrase('Share the report', 'Raporu paylaş'),
  downloadReport: phrase('Download the report', 'Raporu indir'),
  saveAs: phrase('Save to a folder: {document}', 'Klasöre kaydet: {document}'),
  copy: phrase('Copy the text', 'Metni kopyala'),
  copied: phrase('Price request copied', 'Fiyat talebi kopyalandı'),
  saved: phrase('Saved: {name}', 'Kaydedildi: {name}'),
  downloaded: phrase('Downloaded: {name}', 'İndirildi: {name}'),
  preparing: phrase('Preparing: {document}', 'Hazırlanıyor: {document}'),
  failed: phrase(
    '{document} could not be made or handed over. The project is unchanged. Free some storage and try again.',
    '{document} oluşturulamadı ya da iletilemedi. Proje değişmedi. Depolama alanı açıp yeniden deneyin.',
  ),
  sections: phrase('Sections', 'Bölümler'),
  allSections: phrase('All are included', 'Tamamı dahil'),
  sectionsLeftOut: phrase('{count} left out', '{count} bölüm çıkarıldı'),
  onPapers: phrase('On every paper', 'Belgelerin başlığı'),
  addFirm: phrase('Add your name and logo', 'Adınızı ve logonuzu ekleyin'),
  revision: phrase('Revision', 'Revizyon'),
  language: phrase('Language of the documents', 'Belgelerin dili'),
  missingData: phrase(
    'Some data is missing. The papers will say so.',
    'Projede eksik bilgi var. Belgelerde bu belirtilir.',
  ),
  noPrices: phrase('Enter a supplier’s prices first', 'Önce tedarikçi fiyatlarını girin'),
  noMargin: phrase('The margin is 0, so it shows your own cost', 'Kâr oranı 0; alış fiyatlarınız görünür'),
  projectFile: phrase('Project file', 'Proje dosyası'),
  projectFileAbout: phrase('To open in this app on another device', 'Başka bir cihazda bu uygulamayla açmak için'),
};
