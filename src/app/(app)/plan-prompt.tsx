export { PlanPromptScreen as default } from '@/components/plan/PlanPromptScreen';
