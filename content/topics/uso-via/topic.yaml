title: Carriles y arcén
order: 11
