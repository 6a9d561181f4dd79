export { HomeScreen as default } from '@/components/rooms/HomeScreen';
