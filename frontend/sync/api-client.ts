export * from '@/api/client';
