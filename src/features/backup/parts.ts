export { BinScreen } from './BinScreen';
export { DataSettings } from './DataSettings';
export { ExportProject } from './ExportProject';
export { FileSheet } from './FileSheet';
