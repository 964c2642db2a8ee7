export { ProjectScreen as default } from '@/components/learn/ProjectScreen';
