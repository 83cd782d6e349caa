export { StoryPage as default } from '@/components/medicines/story-page';
