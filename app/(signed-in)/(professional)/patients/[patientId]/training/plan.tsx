export { PlanScreen as default } from 'src/components/training/PlanScreen';
