export { MapPage as default } from '@/components/map/MapPage';
