export { GroupDetailScreen as default } from '@/components/groups/GroupDetailScreen';
