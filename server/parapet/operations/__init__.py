"""What an operator runs and monitors: health checks, file checks and pruning."""
