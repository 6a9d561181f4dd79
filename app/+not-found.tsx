export { NotFoundScreen as default } from '@/components/frame/NotFoundScreen';
