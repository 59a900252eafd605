import type { GrpcStatus } from 'firebase-admin/firestore';

export function hasGrpcStatus(error: unknown, status: GrpcStatus): boolean {
  return error instanceof Error && 'code' in error && error.code === status;
}
