export { NewLessonScreen as default } from '@/features/lessons/NewLessonScreen';
