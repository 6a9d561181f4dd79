export { RoomPanes as default } from '@/components/frame/RoomPanes';
