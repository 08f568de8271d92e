export * from '@/api/query-client';
