export { PaperExcuseScreen } from './form/paper-excuse-screen.tsx';
export { QueueScreen } from './queue-screen.tsx';
