// Every screen but Overview. They make one chunk, because Metro would load at launch whatever two chunks shared.
export * from '@/features/auth/screens';
export * from '@/features/household/screens';
export * from '@/features/loans/screens';
export * from '@/features/profile/screens';
export * from '@/features/advice/screens';
export * from '@/features/rate-decision/screens';
export * from '@/features/connect/screens';
export * from '@/features/alerts/screens';
export * from '@/features/compare/screens';
export * from '@/features/switch/screens';
export * from '@/features/score/screens';
export * from '@/features/what-if/screens';
export * from '@/features/over-time/screens';
export * from '@/features/check-in/screens';
