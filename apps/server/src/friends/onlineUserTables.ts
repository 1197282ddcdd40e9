export interface OnlineUserTables {
  server_processes: { id: string; heartbeat_at: Date };
  /** One row for each process on which the account has a socket. */
  online_users: { process_id: string; user_id: string };
}
