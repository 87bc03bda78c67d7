export { TabFrame as default } from '@/components/shell/TabFrame';
