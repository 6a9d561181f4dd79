export { RoomPanes as default } from '@/components/frame/RoomPanes';

// The timeline lies under room info even when a link opens room info directly.
export const unstable_settings = { anchor: 'index' };
