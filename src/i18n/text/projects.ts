import { phrase } from '@/i18n/phrase';

export const projectsText = {
  emptyTitle: phrase('No projects yet', 'Henüz proje yok'),
  empty: phrase(
    'Describe a building in five steps. You get its heat load, a sized plant, a diagram and a parts list.',
    'Binayı beş adımda tanımlayın; ısı yükünü, kazan dairesini, prensip şemasını ve malzeme listesini alın.',
  ),
  openSample: phrase('Open a sample project', 'Örnek projeyi aç'),
  sampleName: phrase('Sample: Lale Court', 'Örnek: Lale Apartmanı'),
  sampleNotes: phrase(
    'An invented building to try things on. Change it, or delete it from the projects list.',
    'Denemeniz için hayalî bir bina. Değiştirebilir ya da proje listesinden silebilirsiniz.',
  ),
  newProject: phrase('New project', 'Yeni proje'),
  search: phrase('Search projects', 'Projelerde ara'),
  actionsFor: phrase('Actions: {name}', 'İşlemler: {name}'),
  copyName: phrase('{name} (copy)', '{name} (kopya)'),
  deleteTitle: phrase('Delete this project?', 'Proje silinsin mi?'),
  deleteMessage: phrase(
    '“{name}” will be deleted with its flats, rooms and saved calculations. You can bring it back from the bin in Settings.',
    '“{name}” projesi; daireleri, odaları ve kayıtlı hesaplarıyla birlikte silinecek. Ayarlar’daki çöp kutusundan geri getirebilirsiniz.',
  ),
  understood: phrase('I understand', 'Anladım'),
  details: phrase('Job details', 'İş bilgileri'),
  stack: phrase('The building, coloured by load: {summary}', 'Isı yüküne göre renklendirilmiş bina: {summary}'),
  eachUnit: phrase('{load} each', 'Her biri {load}'),
  basisDiffers: phrase(
    'This project’s lists or factors differ from those in Settings.',
    'Bu projenin listeleri ya da katsayıları Ayarlar’dakilerden farklı.',
  ),
  takeOverBasis: phrase('Use those from Settings', 'Ayarlar’dakileri kullan'),
};
