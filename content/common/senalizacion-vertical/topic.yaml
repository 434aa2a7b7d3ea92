title: Señales verticales
order: 1
