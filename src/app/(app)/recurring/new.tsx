export { NewRuleScreen as default } from '@/components/recurring/NewRuleScreen';
