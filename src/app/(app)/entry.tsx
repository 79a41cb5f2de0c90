export { NewEntryScreen as default } from '@/components/entry/NewEntryScreen';
