export { ArticleScreen as default } from '@/features/support/ArticleScreen';
