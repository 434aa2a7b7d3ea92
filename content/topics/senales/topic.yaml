title: Señales
order: 8
