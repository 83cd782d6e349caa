export { DrugCostPage as default } from '@/components/drug-costs/drug-cost-page';
