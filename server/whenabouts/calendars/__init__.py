"""Calendar connections and their busy blocks."""
