export { BatchEntryScreen as default } from '@/components/entry/BatchEntryScreen';
