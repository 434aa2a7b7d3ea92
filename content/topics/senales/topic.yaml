title: Señales
order: 14
