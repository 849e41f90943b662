export { GoalEditorScreen as default } from '@/screens/goals/GoalEditorScreen';
