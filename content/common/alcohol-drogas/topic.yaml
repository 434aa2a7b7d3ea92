title: Alcohol, drogas y medicamentos
order: 15
