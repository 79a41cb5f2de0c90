export { ImportExportScreen as default } from '@/components/import-export/ImportExportScreen';
