export { YearScreen as default } from '@/components/species/YearScreen';
