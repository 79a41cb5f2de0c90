export { JoinGroupScreen as default } from '@/components/groups/JoinGroupScreen';
