export { ArticleEditorScreen as default } from '@/features/support/ArticleEditorScreen';
