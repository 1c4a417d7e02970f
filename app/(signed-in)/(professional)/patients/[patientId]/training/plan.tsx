import { lazyScreen } from 'src/components/navigation/lazyScreen';

export default lazyScreen('PlanScreen');
