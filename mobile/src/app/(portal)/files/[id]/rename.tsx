export { FileRenameScreen as default } from '@/features/files/FileRenameScreen';
