export { FamilyPage as default } from '@/components/family/family-page';
