// The bottom sheet needs a megabyte of gesture and animation code that nothing else in a browser does.
export { Dialog as SlidingSheet } from '@/components';
