export { CatalogueScreen as default } from '@/components/Catalogue/CatalogueScreen';
