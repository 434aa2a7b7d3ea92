title: Agentes, semáforos y marcas viales
order: 2
