export { RunScreen as default } from '@/features/runs/RunScreen';
