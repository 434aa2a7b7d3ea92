title: Fatiga, sueño, salud y distracciones
order: 16
