title: Carriles y arcén
order: 6
