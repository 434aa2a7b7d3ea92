title: Alcohol, drogas, fatiga y distracciones
order: 13
