export { FailedChangesScreen as default } from '@/components/failed-changes/FailedChangesScreen';
