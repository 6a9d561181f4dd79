export { LazyRoomScreen as default } from '@/components/room/LazyRoomScreen';
