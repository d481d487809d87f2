export { ConsumptionView as default } from '@/components/consumption/ConsumptionView';
